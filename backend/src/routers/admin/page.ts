// The operator's page. It has no script, and works in any browser.
import { CAIRO_TIME_ZONE } from '@rates/contract';
import type { RejectionRow } from '../../db/tables';
import { whyHeld, type HeldReading } from '../../services/health/heldReadings';
import type { OperatorReport } from '../../services/health/operatorReport';
import type { SourceStatus } from '../../services/health/sourceStates';
import { html, Markup, type Content } from './html';

interface PageOptions {
  /** False in an API process, which polls nothing. */
  canPoll: boolean;
  /** Why the last button did nothing. */
  refusal?: string;
}

const REJECTIONS_SHOWN = 50;
const UNAVAILABLE = html`<p>The database cannot be read just now.</p>`;

const STYLE = new Markup(`<style>
body { margin: 24px; background: #050505; color: #f4f7f8; font: 14px/1.5 system-ui, sans-serif }
h1 { font-size: 22px; margin: 0 } h2 { font-size: 16px; margin: 24px 0 8px }
p, th, small { color: #8f9ea3 } a { color: #d6a832 }
section { overflow-x: auto; background: #14161b; border: 1px solid #2a2d33; border-radius: 8px }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { padding: 4px 12px; line-height: 1.3; text-align: start; white-space: nowrap }
td small { display: block }
td { border-top: 1px solid #2a2d33 } tr:target { background: #d6a83229 }
bdi { display: block; min-width: 16em; white-space: normal; overflow-wrap: anywhere }
button { padding: 4px 12px; font: inherit; color: #d6a832; background: #191b22; border: 1px solid #2a2d33; border-radius: 6px; cursor: pointer }
.state, [role=alert] { color: #f05a5a } [role=alert] { padding: 8px 12px; background: #f05a5a1a; border-radius: 8px }
.working, .ok { color: #19c37d } .off, .not-polled { color: #8f9ea3 }
.awaiting-confirmation, .frozen, .degraded { color: #f3b34a }
</style>`);

// Swedish writes a date and time as ISO 8601 does.
const CAIRO_TIME = new Intl.DateTimeFormat('sv', {
  timeZone: CAIRO_TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'medium',
});

function time(at: number | null): Content {
  if (at === null) {
    return 'never';
  }
  const [day = '', hour = ''] = CAIRO_TIME.format(at).split(' ');
  return html`${hour} <small>${day}</small>`;
}

function state(name: string): Markup {
  return html`<b class="state ${name}">${name.replaceAll('-', ' ')}</b>`;
}

/** Isolated, since it may quote a right-to-left page. */
function prose(text: string): Markup {
  return html`<bdi dir="ltr">${text}</bdi>`;
}

function row(cells: Content[], id?: string): Markup {
  const anchor = id ? html`id="${id}"` : '';
  return html`<tr ${anchor}>
    ${cells.map(cell => html`<td>${cell}</td>`)}
  </tr>`;
}

function table(headings: string[], rows: Markup[]): Markup {
  return rows.length === 0
    ? html`<p>None.</p>`
    : html`<section>
        <table>
          <tr>
            ${headings.map(heading => html`<th>${heading}</th>`)}
          </tr>
          ${rows}
        </table>
      </section>`;
}

function button(label: string, action: string, fields: object): Markup {
  const inputs = Object.entries(fields).map(
    ([name, value]) =>
      html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<form method="post" action="/admin/${action}">
    ${inputs}<button>${label}</button>
  </form>`;
}

function heldTable(held: HeldReading[]): Markup {
  return table(
    ['Source', 'Item', 'Buy / sell', 'Held as', 'Last read', 'Publish'],
    held.map(reading => {
      const { sourceId, code, buy, sell } = reading;
      return row([
        sourceId,
        code,
        `${buy} / ${sell}`,
        prose(whyHeld(reading)),
        time(Date.parse(reading.fetchedAt)),
        button('Accept', 'accept', { sourceId, code, buy, sell }),
      ]);
    }),
  );
}

function sourceTable(sources: SourceStatus[], canPoll: boolean): Markup {
  const troubleFirst = sources.toSorted(
    (a, b) => Number(a.state === 'working') - Number(b.state === 'working'),
  );
  return table(
    [
      'Source',
      'State',
      'Cause',
      'Quotes',
      'Last poll',
      'Last good read',
      'Last change',
      'Poll now',
    ],
    troubleFirst.map(source =>
      row(
        [
          html`${source.id} <small>${source.name}</small>`,
          state(source.state),
          prose(source.cause),
          source.quotes,
          ...[source.attemptedAt, source.readAt, source.changedAt].map(time),
          canPoll && source.state !== 'off'
            ? button('Test', 'collect', { sourceId: source.id })
            : '',
        ],
        source.id,
      ),
    ),
  );
}

function rejectionTable(rejections: RejectionRow[]): Markup {
  return table(
    ['First seen', 'Source', 'Item', 'Buy / sell', 'Reason'],
    rejections
      .slice(0, REJECTIONS_SHOWN)
      .map(({ at, source_id: source, code, shown, reason }) =>
        row([time(at), source, code, shown, prose(reason)]),
      ),
  );
}

function alertTable(counts: Record<string, number>): Markup {
  const inWords = (name: string) =>
    name.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return table(Object.keys(counts).map(inWords), [row(Object.values(counts))]);
}

export function adminPage(
  { now, health, sources, held, rejections, alerts }: OperatorReport,
  { canPoll, refusal }: PageOptions,
): string {
  const notices = [refusal, ...health.problems, health.databaseCause];
  const working = sources.filter(source => source.state === 'working');
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>Bank rates: operator</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <h1>Bank rates: ${state(health.status)}</h1>
          <p>
            Database ${health.database}, collector ${health.collector},
            ${working.length} of ${sources.length} sources working. Times are
            Cairo's; it is ${time(now)}. <a href="/admin">Reload</a>
          </p>
          ${notices.map(text => (text ? html`<p role="alert">${text}</p>` : ''))}
          <h2>Held readings</h2>
          ${heldTable(held)}
          <h2>Sources</h2>
          ${canPoll ? '' : html`<p>To test one, open the collector's page.</p>`}
          ${sourceTable(sources, canPoll)}
          <h2>Latest rejections</h2>
          ${rejections ? rejectionTable(rejections) : UNAVAILABLE}
          <h2>Alerts</h2>
          ${alerts ? alertTable(alerts) : UNAVAILABLE}
        </main>
      </body>
    </html>`.text;
}
