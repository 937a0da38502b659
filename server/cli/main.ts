#!/usr/bin/env node
import { Command } from 'commander';

import { version } from '../../package.json';
import { runBackup, runRestore } from './backup';
import { explainFailure } from './explainFailure';
import { dataPaths, demoOptions, serveOptions, serviceOptions } from './options';
import { addOperator, printSignInCode } from './people';
import { keepFilesPrivate } from './privateFiles';
import { runServer } from './run';
import * as settings from './settings';

const { describeSettings } = settings;
const settingsTitle = 'Settings, from the environment (defaults in brackets)';
const limitsHelp = describeSettings('Limits', settings.allowanceSettings);

const program = new Command('renovasi')
  .description('Order tradespeople and building materials, and plan a renovation for free.')
  .version(version)
  .showHelpAfterError()
  .hook('preAction', (_, command) =>
    keepFilesPrivate(dataPaths(process.env, command.name() === 'demo')),
  );

program
  .command('demo')
  .description('run the server and the web app on this machine, with sample data')
  .addHelpText(
    'after',
    describeSettings(settingsTitle, settings.serverSettings, settings.storageSettings),
  )
  .addHelpText('after', limitsHelp)
  .action(() => runServer(demoOptions(process.env)));

program
  .command('serve')
  .description('run the real server')
  .addHelpText(
    'after',
    [
      describeSettings(
        settingsTitle,
        settings.providerSettings,
        settings.networkSettings,
        settings.serverSettings,
        settings.storageSettings,
      ),
      describeSettings('With OTP_PROVIDER=whatsapp', settings.whatsAppSettings),
      describeSettings('With OTP_PROVIDER=twilio', settings.twilioSettings),
      describeSettings("To let an app store's reviewer sign in", settings.reviewSettings),
      describeSettings('To send push notifications', settings.fcmSettings),
      describeSettings('To keep photos in an S3-compatible store', settings.s3Settings),
      limitsHelp,
    ].join('\n'),
  )
  .action(() => runServer(serveOptions(process.env)));

program
  .command('add-operator')
  .description('make an operator, who can then add the other staff in the app')
  .argument('<PHONE>', 'an Indonesian mobile number')
  .argument('<NAME...>', "the operator's name")
  .addHelpText('after', describeSettings(settingsTitle, settings.storageSettings))
  .action((phone: string, name: string[]) =>
    addOperator(serviceOptions(process.env, false), phone, name.join(' ')),
  );

program
  .command('sign-in-code')
  .description('print a sign-in code for someone who is locked out or gets no messages')
  .argument('<PHONE>', 'the number of an account')
  .addHelpText('after', describeSettings(settingsTitle, settings.storageSettings))
  .action((phone: string) => printSignInCode(serviceOptions(process.env, false), phone));

const storageHelp = [
  describeSettings(settingsTitle, settings.storageSettings),
  describeSettings('If photos are kept in an S3-compatible store', settings.s3Settings),
].join('\n');

program
  .command('backup')
  .description('write every record and photo to one file, also while the server runs')
  .argument('<FILE>', 'the file to write; an earlier backup of that name is replaced')
  .option('--allow-missing-photos', 'go on if the store has lost photos', false)
  .addHelpText('after', storageHelp)
  .action((file: string, { allowMissingPhotos }: { allowMissingPhotos: boolean }) =>
    runBackup(serviceOptions(process.env, false), file, allowMissingPhotos),
  );

program
  .command('restore')
  .description('fill an empty database and its photo store from a backup')
  .argument('<FILE>', 'a backup from either database and either store')
  .addHelpText('after', storageHelp)
  .action((file: string) => runRestore(serviceOptions(process.env, false), file));

program.parseAsync().catch((error: unknown) => {
  console.error(explainFailure(error) ?? error);
  process.exitCode = 1;
});
