/** React Native's file part. These tests are typed with the standard FormData, which lacks it. */
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}
