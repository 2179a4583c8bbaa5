import {
  calculateEligiblePayout,
  calculateStatistics,
  calculateTodayProfit,
  type AccountEvent,
  type ReplayResult,
  type ReplayStep,
} from '@phasecrest/domain';

const usdFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });

function formatCents(amountCents: number): string {
  return usdFormat.format(amountCents / 100);
}

function formatEvent(event: AccountEvent): string {
  switch (event.type) {
    case 'account_failed':
      return `FAILED ${event.rule}, threshold ${formatCents(event.evidence.thresholdCents)}`;
    case 'phase_passed':
      return `PASSED ${event.phase}, next phase ${event.nextPhase}`;
    case 'rule_warning':
      return `WARNING ${event.rule}`;
  }
}

function formatStep({ serverTime, result }: ReplayStep, index: number): string {
  const columns = [`#${index + 1}`.padStart(6), serverTime ?? '(invalid record)'];
  if (result.outcome === 'applied') {
    columns.push(
      `balance ${formatCents(result.account.balanceCents)}`,
      `equity ${formatCents(result.account.equityCents)}`,
      `day start ${formatCents(result.account.dayStartEquityCents)}`,
      ...result.events.map(formatEvent),
    );
  } else {
    columns.push(`${result.outcome}: ${result.reason}`);
  }
  return columns.join('  ');
}

export function formatTimeline(
  path: string,
  { account, performance, steps }: ReplayResult,
): string {
  const statistics = calculateStatistics(performance);
  const summary = [
    `status ${account.status}`,
    `trading days ${account.tradingDays}`,
    `closed trades ${statistics.closedTradeCount}`,
    `net profit ${formatCents(statistics.netProfitCents)}`,
    `eligible payout ${formatCents(calculateEligiblePayout(account))}`,
  ];
  return [path, ...steps.map(formatStep), `Result: ${summary.join(', ')}`].join('\n');
}

export function formatJsonLine({ account, performance, events, steps }: ReplayResult): string {
  const evidence = events.find((event) => event.type === 'account_failed')?.evidence;
  return JSON.stringify({
    status: account.status,
    nextPhase: events.find((event) => event.type === 'phase_passed')?.nextPhase ?? null,
    balanceCents: account.balanceCents,
    equityCents: account.equityCents,
    dayStartEquityCents: account.dayStartEquityCents,
    todayProfitCents: calculateTodayProfit(account),
    tradingDays: account.tradingDays,
    eligiblePayoutCents: calculateEligiblePayout(account),
    rejectedRecordCount: steps.filter(({ result }) => result.outcome === 'rejected').length,
    breach: evidence
      ? {
          rule: evidence.rule,
          equityCents: evidence.equityCents,
          thresholdCents: evidence.thresholdCents,
        }
      : null,
    notificationTypes: events.map((event) => event.type),
    statistics: calculateStatistics(performance),
  });
}

export function formatRejections(path: string, { steps }: ReplayResult): string[] {
  return steps.flatMap(({ result }, index) =>
    result.outcome === 'rejected' ? `${path}: record ${index + 1} rejected: ${result.reason}` : [],
  );
}
