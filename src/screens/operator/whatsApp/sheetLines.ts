/** The lines that the crew's, the driver's and the buyer's sheets share. */
import type { DeliveryLine, Place } from '#contract';

import { mapLink, type Format } from '../../../utils/format';

export function wayTo(address: Place | null, format: Format): (string | null | undefined)[] {
  return address ? [format.address(address), address.directions, mapLink(address)] : [];
}

export function listed(lines: readonly DeliveryLine[], format: Format): string[] {
  return lines.map((line) => `- ${format.name(line)}: ${format.amount(line.quantity, line.unit)}`);
}
