import type { Walk } from '../walk';

export const accountWalks: Walk[] = [
  {
    name: 'sign-in',
    async run({ open }) {
      const { tap, fill, see, stop } = await open('visitor');
      await see('auth.demoTitle');
      await stop('phone number');
      await fill('auth.phone', '+1 415 555 0100');
      await tap('auth.sendCode');
      await see('issues.PHONE_COUNTRY');
      await stop('foreign number');
      await fill('auth.phone', '0812-3456-7890');
      await tap('auth.sendCode');
      await see('auth.codeTitle');
      await stop('code');
      await tap('auth.signIn');
      await see('auth.nameTitle');
      await stop('name');
    },
  },
];
