import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import Motion from 'common/Motion/Motion';
import SheetContent from 'common/Sheet/SheetContent';
import {useSheet} from 'common/Sheet/SheetContext';
import useGame from 'hooks/useGame';
import useServices from 'hooks/useServices';
import {getPlayerName} from 'localization/gameText';
import {rollDie} from 'rules/dice';
import {canSetFirstPlayer} from 'rules/turns';
import {setFirstPlayer} from 'store/actions';

const StarterSheet = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {announcer, random} = useServices();
  const {closeSheet} = useSheet();
  const players = useGame(game => game.players);
  const canApply = useGame(canSetFirstPlayer);
  const drawSeat = number => ({
    number,
    seat: rollDie(players.length, random.getRandomByte) - 1,
  });
  const [{number, seat}, setDraw] = useState(() => drawSeat(1));
  const name = getPlayerName(t, players[seat]);

  useEffect(() => {
    announcer.announceText(name);
  }, [announcer, name, number]);

  const applyDraw = () => {
    dispatch(setFirstPlayer({seat}));
    closeSheet();
  };

  return (
    <SheetContent
      title={t('starter.title')}
      footer={
        canApply && (
          <Button
            testID="confirm"
            title={t('starter.apply', {name})}
            onPress={applyDraw}
          />
        )
      }>
      <Motion key={number} name="dip">
        <Banner
          testID="starter"
          icon="play"
          color={players[seat].color}
          title={name}
          detail={t('starter.drawNumber', {number})}
        />
      </Motion>
      <Button
        testID="draw-again"
        variant="secondary"
        title={t('starter.drawAgain')}
        onPress={() => setDraw(drawSeat(number + 1))}
      />
    </SheetContent>
  );
};

export default StarterSheet;
