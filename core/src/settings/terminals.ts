import type { Company, Terminal } from '../schemas';

/** A null `terminalId` is the main terminal. Until it is edited, its days start at midnight in the company's zone. */
export function getTerminal(company: Company, terminalId: string | null): Terminal {
  const storedTerminal = company.terminals.find(({ id }) => id === (terminalId ?? company.id));
  return (
    storedTerminal ?? {
      id: company.id,
      name: '',
      address: '',
      timezone: company.timezone,
      dayStartMinute: 0,
      deleted: false,
      settingChanges: [],
    }
  );
}

/** Lists the terminals in use, the main one first. */
export function listTerminals(company: Company): Terminal[] {
  return [getTerminal(company, null), ...company.terminals.filter(({ id, deleted }) => id !== company.id && !deleted)];
}
