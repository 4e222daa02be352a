import {deferComponent} from 'common/deferComponent';
import StandardPanel from './StandardPanel/StandardPanel';

/** By mode id. `aspectRatio` is the width to height that suits the panel, and `Strip` sits above the board. */
export const MODE_VIEWS = {
  standard: {Panel: StandardPanel, aspectRatio: 1},
  duel: {
    Panel: deferComponent(() => import('./DuelPanel/DuelPanel')),
    aspectRatio: 1,
  },
  rift: {
    Panel: deferComponent(() => import('./RiftPanel/RiftPanel')),
    aspectRatio: 1.7,
  },
  throne: {
    Panel: deferComponent(() => import('./ThronePanel/ThronePanel')),
    aspectRatio: 1.1,
  },
  matchless: {
    Panel: deferComponent(() => import('./MatchlessPanel/MatchlessPanel')),
    aspectRatio: 1,
  },
  flip: {Panel: deferComponent(() => import('./FlipPanel/FlipPanel'))},
  emblems: {
    Panel: deferComponent(() => import('./EmblemsPanel/EmblemsPanel')),
    Strip: deferComponent(() => import('./EmblemsPanel/OrderStrip')),
    aspectRatio: 0.9,
  },
  blitz: {
    Panel: deferComponent(() => import('./BlitzPanel/BlitzPanel')),
    aspectRatio: 1.5,
  },
};
