/** The routes whose data a write to a pot changes. */
export const potRouteNames = ['getPot', 'listPots', 'listPotEntries'] as const;
