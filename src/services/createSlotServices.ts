import type { Services } from './Services';

type SlotServices<Base> = Base & { getSlotServices(slotIndex: number): SlotServices<Base> };

/** Returns the services of slot 0. `createServices` runs once for each slot that is asked for. */
export function createSlotServices<Base extends Omit<Services, 'getSlotServices'>>(
  createServices: (slotIndex: number) => Base,
): SlotServices<Base> {
  const servicesByIndex: SlotServices<Base>[] = [];

  function getSlotServices(slotIndex: number): SlotServices<Base> {
    return (servicesByIndex[slotIndex] ??= { ...createServices(slotIndex), getSlotServices });
  }

  return getSlotServices(0);
}
