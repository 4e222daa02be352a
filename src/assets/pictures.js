// SVG components by name. Related symbols share a drawing, but never two on one die.
export {default as anchor} from '@mdi/svg/svg/anchor.svg';
export {default as anvil} from '@mdi/svg/svg/anvil.svg';
export {default as pierce} from '@mdi/svg/svg/arrow-projectile.svg';
export {default as ion} from '@mdi/svg/svg/atom.svg';
export {default as spell} from '@mdi/svg/svg/auto-fix.svg';
export {default as axe} from '@mdi/svg/svg/axe.svg';
export {default as bell} from '@mdi/svg/svg/bell.svg';
export {default as jingle} from '@mdi/svg/svg/bell-ring.svg';
export {default as phoenix} from '@mdi/svg/svg/bird.svg';
export {default as bones} from '@mdi/svg/svg/bone.svg';
export {default as tome} from '@mdi/svg/svg/book-open-variant.svg';
export {default as arrow} from '@mdi/svg/svg/bow-arrow.svg';
export {default as control, default as mind} from '@mdi/svg/svg/brain.svg';
export {default as bullet} from '@mdi/svg/svg/bullet.svg';
export {default as bullseye} from '@mdi/svg/svg/bullseye.svg';
export {default as psi} from '@mdi/svg/svg/butterfly.svg';
export {default as card} from '@mdi/svg/svg/cards-playing.svg';
export {default as heartDiamond} from '@mdi/svg/svg/cards-playing-heart-multiple.svg';
export {default as spadeClub} from '@mdi/svg/svg/cards-spade.svg';
export {default as panther, default as sabertooth} from '@mdi/svg/svg/cat.svg';
export {default as tower} from '@mdi/svg/svg/chess-rook.svg';
export {default as ascend} from '@mdi/svg/svg/chevron-triple-up.svg';
export {default as gear} from '@mdi/svg/svg/cog.svg';
export {default as halaStar} from '@mdi/svg/svg/compass-rose.svg';
export {default as starlight} from '@mdi/svg/svg/creation.svg';
export {default as cross} from '@mdi/svg/svg/cross.svg';
export {default as crown} from '@mdi/svg/svg/crown.svg';
export {default as ice} from '@mdi/svg/svg/cube-outline.svg';
export {default as mandala} from '@mdi/svg/svg/dharmachakra.svg';
export {default as vibranium} from '@mdi/svg/svg/diamond-stone.svg';
export {default as mask} from '@mdi/svg/svg/domino-mask.svg';
export {default as lies} from '@mdi/svg/svg/drama-masks.svg';
export {
  default as horns,
  default as mischief,
} from '@mdi/svg/svg/emoticon-devil.svg';
export {default as joke} from '@mdi/svg/svg/emoticon-lol.svg';
export {default as gaze, default as ravenEye} from '@mdi/svg/svg/eye.svg';
export {default as amulet} from '@mdi/svg/svg/eye-circle.svg';
export {default as flame} from '@mdi/svg/svg/fire.svg';
export {default as blaze} from '@mdi/svg/svg/fire-circle.svg';
export {default as fish} from '@mdi/svg/svg/fish.svg';
export {default as flag} from '@mdi/svg/svg/flag-variant.svg';
export {
  default as blast,
  default as photon,
  default as pow,
} from '@mdi/svg/svg/flare.svg';
export {default as solution} from '@mdi/svg/svg/flask.svg';
export {default as lily} from '@mdi/svg/svg/fleur-de-lis.svg';
export {default as rose} from '@mdi/svg/svg/flower.svg';
export {default as touch} from '@mdi/svg/svg/gesture-tap.svg';
export {default as soul, default as spirit} from '@mdi/svg/svg/ghost.svg';
export {default as present} from '@mdi/svg/svg/gift.svg';
export {default as scare} from '@mdi/svg/svg/halloween.svg';
export {default as forge, default as hammer} from '@mdi/svg/svg/hammer.svg';
export {default as palm} from '@mdi/svg/svg/hand-back-right.svg';
export {default as prayer} from '@mdi/svg/svg/hands-pray.svg';
export {default as heart} from '@mdi/svg/svg/heart.svg';
export {default as fierySoul} from '@mdi/svg/svg/heart-flash.svg';
export {default as bondedSoul} from '@mdi/svg/svg/heart-multiple.svg';
export {default as unknown} from '@mdi/svg/svg/help.svg';
export {default as adamantium} from '@mdi/svg/svg/hexagon-multiple.svg';
export {default as horseshoe} from '@mdi/svg/svg/horseshoe.svg';
export {
  default as espionage,
  default as shadow,
} from '@mdi/svg/svg/incognito.svg';
export {default as key} from '@mdi/svg/svg/key-variant.svg';
export {default as knife} from '@mdi/svg/svg/knife.svg';
export {default as dagger} from '@mdi/svg/svg/knife-military.svg';
export {default as leaf, default as nature} from '@mdi/svg/svg/leaf.svg';
export {
  default as bolt,
  default as charge,
  default as supercharge,
} from '@mdi/svg/svg/lightning-bolt.svg';
export {default as lock} from '@mdi/svg/svg/lock.svg';
export {
  default as scepter,
  default as staff,
  default as stave,
} from '@mdi/svg/svg/magic-staff.svg';
export {default as medal} from '@mdi/svg/svg/medal.svg';
export {default as meteor} from '@mdi/svg/svg/meteor.svg';
export {default as illusion} from '@mdi/svg/svg/mirror-variant.svg';
export {default as composition} from '@mdi/svg/svg/molecule.svg';
export {
  default as crescent,
  default as moon,
} from '@mdi/svg/svg/moon-waning-crescent.svg';
export {default as pendant} from '@mdi/svg/svg/necklace.svg';
export {default as warp} from '@mdi/svg/svg/orbit.svg';
export {default as paw} from '@mdi/svg/svg/paw.svg';
export {default as pick} from '@mdi/svg/svg/pickaxe.svg';
export {default as pew} from '@mdi/svg/svg/pistol.svg';
export {default as crucible} from '@mdi/svg/svg/pot-steam.svg';
export {default as dash} from '@mdi/svg/svg/run-fast.svg';
export {default as bag, default as pouch} from '@mdi/svg/svg/sack.svg';
export {default as foot} from '@mdi/svg/svg/shoe-print.svg';
export {default as shuriken} from '@mdi/svg/svg/shuriken.svg';
export {default as scythe} from '@mdi/svg/svg/sickle.svg';
export {default as skull} from '@mdi/svg/svg/skull.svg';
export {default as slide} from '@mdi/svg/svg/slide.svg';
export {default as frost} from '@mdi/svg/svg/snowflake.svg';
export {default as lotus} from '@mdi/svg/svg/spa.svg';
export {default as spear} from '@mdi/svg/svg/spear.svg';
export {default as spider, default as widow} from '@mdi/svg/svg/spider.svg';
export {default as web} from '@mdi/svg/svg/spider-web.svg';
export {default as star} from '@mdi/svg/svg/star.svg';
export {default as astral} from '@mdi/svg/svg/star-four-points-circle.svg';
export {
  default as blade,
  default as ninjato,
  default as sword,
} from '@mdi/svg/svg/sword.svg';
export {default as swords} from '@mdi/svg/svg/sword-cross.svg';
export {default as booty} from '@mdi/svg/svg/treasure-chest.svg';
export {default as oak} from '@mdi/svg/svg/tree.svg';
export {default as unicorn} from '@mdi/svg/svg/unicorn-variant.svg';
export {default as droplet} from '@mdi/svg/svg/water.svg';
export {default as chaos} from '@mdi/svg/svg/weather-hurricane.svg';
export {default as thunder} from '@mdi/svg/svg/weather-lightning.svg';
export {default as rain} from '@mdi/svg/svg/weather-pouring.svg';
export {default as risingSun} from '@mdi/svg/svg/weather-sunset-up.svg';
export {default as cyclone} from '@mdi/svg/svg/weather-tornado.svg';
export {default as wind} from '@mdi/svg/svg/weather-windy.svg';
export {
  default as sunPower,
  default as sun,
} from '@mdi/svg/svg/white-balance-sunny.svg';
export {default as wrench} from '@mdi/svg/svg/wrench.svg';
export {default as zen} from '@mdi/svg/svg/yin-yang.svg';
export {default as batons} from './svg/symbols/batons.svg';
export {default as boot} from './svg/symbols/boot.svg';
export {default as branch, default as switch} from './svg/symbols/branch.svg';
export {default as mantle} from './svg/symbols/cape.svg';
export {
  default as claw,
  default as slash,
  default as talon,
} from './svg/symbols/claw.svg';
export {default as fist, default as thwip} from './svg/symbols/fist.svg';
export {default as fullMoon} from './svg/symbols/fullMoon.svg';
export {
  default as helmet,
  default as kabuto,
  default as worthy,
} from './svg/symbols/helmet.svg';
export {
  default as cutlass,
  default as katana,
  default as saber,
} from './svg/symbols/saber.svg';
export {default as shield} from './svg/symbols/shield.svg';
export {default as shieldBorder} from './svg/symbols/shieldBorder.svg';
export {default as soar, default as wing} from './svg/symbols/wing.svg';
