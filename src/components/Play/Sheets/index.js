import {deferComponent} from 'common/deferComponent';

export const CounterEntrySheet = deferComponent(
  () => import('../EntrySheet/CounterEntrySheet'),
);
export const DraftEntrySheet = deferComponent(
  () => import('../EntrySheet/DraftEntrySheet'),
);
export const HistorySheet = deferComponent(
  () => import('../HistorySheet/HistorySheet'),
);
export const DiceSheet = deferComponent(() => import('../DiceSheet/DiceSheet'));
export const MenuSheet = deferComponent(() => import('../MenuSheet/MenuSheet'));
export const ClockSheet = deferComponent(
  () => import('../ClockSheet/ClockSheet'),
);
export const TraySheet = deferComponent(() => import('../TraySheet/TraySheet'));
export const FinishSheet = deferComponent(
  () => import('../FinishSheet/FinishSheet'),
);
