import { readFile } from './disk';

interface FilePart {
  uri: string;
  name: string;
  type: string;
}

/** Takes what React Native's FormData takes, and reads a `uri` as its network layer would. */
export class PhoneFormData extends FormData {
  override append(field: string, value: string | Blob | FilePart): void {
    const part =
      typeof value === 'object' && 'uri' in value
        ? new File([new Uint8Array(readFile(value.uri))], value.name, { type: value.type })
        : value;
    super.append(field, part);
  }
}
