/** What a customer can ask to have done, and a consultant can plan from three sizes. */
export const roomTemplates = {
  bathroom: { name: 'Kamar mandi', nameEn: 'Bathroom', hasHeight: true },
  repaint: { name: 'Cat ulang', nameEn: 'Repaint', hasHeight: true },
  kitchen: { name: 'Dapur', nameEn: 'Kitchen', hasHeight: true },
  leakingRoof: { name: 'Atap bocor', nameEn: 'Leaking roof', hasHeight: false },
  rewiring: { name: 'Instalasi listrik', nameEn: 'Rewiring', hasHeight: true },
  newRoom: { name: 'Ruangan baru', nameEn: 'New room', hasHeight: true },
} as const;

export type RoomTemplate = keyof typeof roomTemplates;

export const roomTemplateIds = Object.keys(roomTemplates) as RoomTemplate[];

/** A newer server may name others. */
export function isRoomTemplate(id: string): id is RoomTemplate {
  return id in roomTemplates;
}

/** In metres, where none is given. */
export const usualRoomHeight = 3;
