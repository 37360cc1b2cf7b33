import {Argument, InvalidArgumentError, Option, type Command} from 'commander';
import type {StatusChange, TargetStatus} from '../../shared/contracts/admin';
import type {Report} from '../../shared/contracts/reports';
import {STATUSES, type Status} from '../../shared/resort/vocabulary';
import {TARGET_TYPES, type TargetType} from '../../shared/rules/reports';
import {formatTable, print, printJson} from '../support/output';
import {choiceOption, choiceParser, parseAddress} from '../support/parsers';
import {dataFolderOf, parsePath} from '../support/paths';
import type {AdminClient} from './adminClient';

async function connect(command: Command): Promise<AdminClient> {
  const {connectAdmin} = await import('./adminClient');
  return connectAdmin(dataFolderOf(command), command.optsWithGlobals().server);
}

function parseTime(typed: string): string {
  const time = /^\d{4}-\d\d-\d\d/.test(typed) ? Date.parse(typed) : NaN;
  if (!Number.isNaN(time)) return new Date(time).toISOString();
  throw new InvalidArgumentError('Give a date such as 2027-01-31.');
}

/** Prints an answer as JSON if asked, else as text. */
function show<T>(command: Command, items: T[], asText: (items: T[]) => string) {
  if (command.optsWithGlobals().json) printJson(items);
  else print(items.length > 0 ? asText(items) : 'There are none.');
}

const statusTable = (targets: TargetStatus[]) =>
  formatTable(
    ['Type', 'Id', 'Name', 'Status'],
    targets.map(each => [
      each.targetType,
      each.targetId,
      each.name,
      each.status,
    ]),
  );

const reportTable = (reports: Report[]) =>
  formatTable(
    [
      'Id',
      'State',
      'Flags',
      'Resort',
      'Target',
      'Condition',
      'Author',
      'Comment',
    ],
    reports.map(each => [
      each.id,
      each.state,
      each.flags,
      each.resortId,
      `${each.targetType} ${each.targetId}`,
      each.condition,
      each.authorName,
      each.comment,
    ]),
  );

async function applyStatus(
  command: Command,
  id: string,
  changes: StatusChange[],
) {
  const call = await connect(command);
  show(
    command,
    await call('setStatus', {params: {id}, body: {changes}}),
    statusTable,
  );
}

function addStatusCommands(admin: Command): void {
  admin
    .command('status <resort>')
    .description('list the lifts and slopes with their ids and status')
    .action(async (id: string, _, command: Command) => {
      const call = await connect(command);
      show(command, await call('listTargets', {params: {id}}), statusTable);
    });

  admin
    .command('set-status')
    .description('set the status of one lift or slope')
    .argument('<resort>', 'the id of the ski area')
    .argument('<target>', 'its id, name or number')
    .addArgument(
      new Argument('<status>', '"open" lapses at the resort’s midnight')
        .choices(STATUSES)
        .argParser(choiceParser(STATUSES)),
    )
    .addOption(
      choiceOption('--type <type>', 'where both share a name', TARGET_TYPES),
    )
    .action(
      (
        id: string,
        target: string,
        status: Status,
        {type}: {type?: TargetType},
        command: Command,
      ) => applyStatus(command, id, [{target, status, targetType: type}]),
    );

  admin
    .command('load-status')
    .description('set many from a CSV file: all of them, or none')
    .argument('<resort>', 'the id of the ski area')
    .argument(
      '<file>',
      'columns: name or id, status, optionally type',
      parsePath,
    )
    .action(async (id: string, file: string, _, command: Command) => {
      const {readStatusFile} = await import('./adminStatusFile');
      await applyStatus(command, id, await readStatusFile(file));
    });
}

function addModerationCommands(admin: Command): void {
  admin
    .command('flagged')
    .description('list flagged and hidden reports')
    .action(async (_, command: Command) => {
      const call = await connect(command);
      show(command, await call('listFlagged', {}), reportTable);
    });

  for (const [verb, description] of [
    ['hide', 'hide a report'],
    ['restore', 'show a report again and dismiss its flags'],
  ] as const) {
    admin
      .command(`${verb} <report-id>`)
      .description(description)
      .action(async (id: string, _, command: Command) => {
        const call = await connect(command);
        show(
          command,
          [await call(`${verb}Report`, {params: {id}})],
          reportTable,
        );
      });
  }

  admin
    .command('feedback')
    .description('read the newest 200 messages')
    .option(
      '--before <time>',
      'older ones: a date, or the last time shown',
      parseTime,
    )
    .action(async (query: {before?: string}, command: Command) => {
      const call = await connect(command);
      show(command, await call('listFeedback', {query}), messages =>
        messages
          .map(
            ({createdAt, appVersion, text}) =>
              `${createdAt}  version ${appVersion}\n${text.replace(/^/gm, '  ')}`,
          )
          .join('\n\n'),
      );
    });
}

export function addAdminCommand(program: Command): void {
  const admin = program
    .command('admin')
    .description('set lift and slope status, moderate reports, read feedback')
    .addOption(
      new Option('--server <url>', 'a server other than the data folder’s')
        .env('SKI_GUIDE_ADMIN_SERVER')
        .argParser(parseAddress),
    )
    .option('--json', 'print JSON');
  addStatusCommands(admin);
  addModerationCommands(admin);
}
