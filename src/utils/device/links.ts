import { Linking } from 'react-native';

/** Resolves with false when no app on the device takes the link. */
export function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

/** `phone` is in international form, as the server gives it. */
export function dial(phone: string): Promise<boolean> {
  return openUrl(`tel:+${digitsOf(phone)}`);
}

export function openWhatsApp(phone: string, text?: string): Promise<boolean> {
  const query = text ? `?text=${encodeURIComponent(text)}` : '';
  return openUrl(`https://wa.me/${digitsOf(phone)}${query}`);
}

function digitsOf(phone: string): string {
  return phone.replace(/\D/g, '');
}
