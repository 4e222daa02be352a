import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Divider} from 'common/Card/Card';
import ListRow from 'common/ListRow/ListRow';
import SwitchRow from 'common/ListRow/SwitchRow';
import SheetContent from 'common/Sheet/SheetContent';
import {useSheet} from 'common/Sheet/SheetContext';
import GestureGuide from 'components/Settings/components/GestureGuide';
import useGame from 'hooks/useGame';
import {EDIT_GAME_ROUTE, SETTINGS_ROUTE} from 'navigation/routes';
import {hasClocks} from 'rules/modes';
import {hasPendingDrafts} from 'rules/rounds';
import {getStandings, listTopRanked} from 'rules/standings';
import {finishGame, hideTimer, setSeating, toggleTime} from 'store/actions';
import FinishSheet from '../FinishSheet/FinishSheet';
import {usePlay} from '../PlayContext';
import StarterSheet from '../StarterSheet/StarterSheet';

const MenuSheet = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {openSheet} = usePlay();
  const {closeSheet} = useSheet();
  const game = useGame();
  const hasOpponents = game.players.length > 1;

  const openScreen = route => {
    closeSheet();
    navigation.navigate(route);
  };
  // A clear result needs no question, because a finished game can be reopened.
  const handleFinish = () =>
    hasPendingDrafts(game) || listTopRanked(getStandings(game)).length > 1
      ? openSheet(FinishSheet)
      : dispatch(finishGame());

  return (
    <SheetContent title={game.title ?? t(`modes.${game.mode}.name`)}>
      <View>
        <ListRow
          testID="finish"
          icon="flag-checkered"
          variant="strong"
          tone="accentInk"
          title={t('menu.finish')}
          onPress={handleFinish}
        />
        <ListRow
          testID="edit-game"
          icon="account-edit-outline"
          title={t('edit.title')}
          onPress={() => openScreen(EDIT_GAME_ROUTE)}
        />
        {hasOpponents && (
          <ListRow
            testID="who-starts"
            icon="account-question-outline"
            title={t('starter.title')}
            onPress={() => openSheet(StarterSheet)}
          />
        )}
        <ListRow
          testID="open-guide"
          icon="gesture-tap"
          title={t('guide.title')}
          onPress={() => openSheet(GestureGuide)}
        />
        <ListRow
          testID="open-settings"
          icon="cog-outline"
          title={t('settings.title')}
          onPress={() => openScreen(SETTINGS_ROUTE)}
        />
        <Divider />
        {hasOpponents && (
          <>
            <SwitchRow
              testID="menu-face-to-face"
              title={t('options.faceToFace')}
              value={game.faceToFace}
              onChange={faceToFace => dispatch(setSeating({faceToFace}))}
            />
            <SwitchRow
              testID="menu-round-table"
              title={t('options.roundTable')}
              value={game.roundTable}
              onChange={roundTable => dispatch(setSeating({roundTable}))}
            />
          </>
        )}
        {!hasClocks(game) && (
          <SwitchRow
            testID="menu-timer"
            title={t('options.timer')}
            value={game.timerMs !== null}
            onChange={isOn => dispatch(isOn ? toggleTime() : hideTimer())}
          />
        )}
      </View>
    </SheetContent>
  );
};

export default MenuSheet;
