import {Argument, InvalidArgumentError, Option, type Command} from 'commander';
import type {StatusChange, TargetStatus} from '../../shared/contracts/admin';
import type {Report} from '../../shared/contracts/reports';
import {readSpans} from '../../shared/lists/typedHours';
import type {Span} from '../../shared/resort/model';
import {STATUSES, type Status} from '../../shared/resort/vocabulary';
import {TARGET_TYPES, type TargetType} from '../../shared/rules/reports';
import {CommandError} from '../support/errors';
import {formatTable, note, print, printJson} from '../support/output';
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

function parseHours(typed: string): Span[] | 'default' {
  if (typed.trim().toLowerCase() === 'default') return 'default';
  try {
    return readSpans(typed || 'nothing');
  } catch (error) {
    throw new InvalidArgumentError(`${(error as Error).message}.`);
  }
}

/** Prints an answer as JSON if asked, else as text. */
function show<T>(command: Command, items: T[], asText: (items: T[]) => string) {
  if (command.optsWithGlobals().json) printJson(items);
  else print(items.length > 0 ? asText(items) : 'There are none.');
}

const statusTable = (targets: TargetStatus[]) =>
  formatTable(
    ['Type', 'Id', 'Name', 'Status', 'Hours today'],
    targets.map(each => [
      each.targetType,
      each.targetId,
      each.name,
      each.status,
      each.hours === '' ? 'none' : (each.hours ?? ''),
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
    .description('list the lifts and slopes with their ids, status and hours')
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
    .command('set-hours')
    .description('set a lift’s hours for every day from now on')
    .argument('<resort>', 'the id of the ski area')
    .argument('<lift>', 'its id, name or number')
    .argument(
      '<hours>',
      '"09:00-12:00, 13:30-16:30", or "default" for the package’s',
      parseHours,
    )
    .action(
      async (
        id: string,
        target: string,
        typed: Span[] | 'default',
        _,
        command: Command,
      ) => {
        const call = await connect(command);
        const hours = typed === 'default' ? null : typed;
        const {changed, problems} = await call('loadList', {
          params: {id},
          body: {rows: [{target, type: 'lift', hours}]},
        });
        if (changed.length === 0) {
          throw new CommandError(
            `${problems[0]?.text ?? `"${target}" is no lift on the map`}.`,
          );
        }
        show(command, changed, statusTable);
      },
    );

  admin
    .command('load-status')
    .description('set status and hours from the rows of a list that are clear')
    .argument('<resort>', 'the id of the ski area')
    .argument(
      '<file>',
      'CSV with a name or id, and a status, hours or both',
      parsePath,
    )
    .action(async (id: string, file: string, _, command: Command) => {
      const {loadStatusFile} = await import('./adminList');
      const {changed, remarks, failure} = await loadStatusFile(
        await connect(command),
        id,
        file,
      );
      if (changed.length > 0 || !failure) show(command, changed, statusTable);
      remarks.forEach(note);
      if (failure) throw new CommandError(failure);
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
    .description('set status and lift hours, moderate reports, read feedback')
    .addOption(
      new Option('--server <url>', 'a server other than the data folder’s')
        .env('SKI_GUIDE_ADMIN_SERVER')
        .argParser(parseAddress),
    )
    .option('--json', 'print JSON');
  addStatusCommands(admin);
  addModerationCommands(admin);
}
