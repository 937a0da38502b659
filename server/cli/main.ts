#!/usr/bin/env node
import { Command } from 'commander';

import { version } from '../../package.json';
import { addOperator } from './addOperator';
import { explainFailure } from './explainFailure';
import { demoOptions, serveOptions, serviceOptions } from './options';
import { runServer } from './run';
import * as settings from './settings';

const { describeSettings } = settings;
const settingsTitle = 'Settings, from the environment (defaults in brackets)';
const limitsHelp = describeSettings('Limits', settings.allowanceSettings);

const program = new Command('renovasi')
  .description('Order tradespeople and building materials, and plan a renovation for free.')
  .version(version)
  .showHelpAfterError();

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

program.parseAsync().catch((error: unknown) => {
  console.error(explainFailure(error) ?? error);
  process.exitCode = 1;
});
