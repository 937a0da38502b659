import type { CodeSender } from '../../../services';

/** For trials: whoever reads the server's output can sign in as anyone. */
export const consoleSender: CodeSender = {
  send(phone, code) {
    process.stdout.write(`Sign-in code for ${phone}: ${code}\n`);
    return Promise.resolve();
  },
};
