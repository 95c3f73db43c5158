export const EVENT_LOOKS = {
  imported: { icon: 'checkmark-circle', tone: 'gain', labelKey: 'eventImported' },
  submitted: { icon: 'paper-plane', tone: 'accent', labelKey: 'eventSubmitted' },
  signed: { icon: 'create', tone: 'accent', labelKey: 'eventSigned' },
  reminded: { icon: 'notifications', tone: 'muted', labelKey: 'eventReminded' },
  declined: { icon: 'close-circle', tone: 'loss', labelKey: 'eventDeclined' },
  withdrawn: { icon: 'arrow-undo', tone: 'muted', labelKey: 'eventWithdrawn' },
  completed: { icon: 'checkmark-done', tone: 'accent', labelKey: 'eventCompleted' },
  rejected: { icon: 'close-circle', tone: 'loss', labelKey: 'eventRejected' },
  edited: { icon: 'pencil', tone: 'muted', labelKey: 'eventEdited' },
  registered: { icon: 'checkmark-circle', tone: 'gain', labelKey: 'eventRegistered' },
} as const;
