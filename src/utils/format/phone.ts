/** `+62 812 3456 7890`, with spaces at which a line cannot break. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+62(\d{3})(\d{3,4})(\d{3,})$/, '+62\u00a0$1\u00a0$2\u00a0$3');
}
