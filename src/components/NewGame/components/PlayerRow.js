import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import IconButton from 'common/Button/IconButton';
import {Divider} from 'common/Card/Card';
import ColorPalette from 'common/Choice/ColorPalette';
import ColorDot from 'common/ColorDot/ColorDot';
import FieldError from 'common/Field/FieldError';
import TextField from 'common/Field/TextField';
import Icon from 'common/Icon/Icon';
import layout from 'common/layout';
import PressArea from 'common/PressArea/PressArea';
import {getLocalizedName, getPlayerName} from 'localization/gameText';
import {PICKER_ROUTE} from 'navigation/routes';
import {getMode} from 'rules/modes';
import {editPlayer, removePlayer} from '../formEdits';
import useStyles from '../styles';
import {findError} from './OptionField';
import PlayerOptions, {getFormPlayerName} from './PlayerOptions';

const ProfileButton = ({seat, name, catalog, profile}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const returnRoute = useRoute().name;
  const title = profile
    ? getLocalizedName(t, profile)
    : t(`picker.${catalog}.title`);
  return (
    <PressArea
      testID={`pick-${seat}`}
      label={t('play.playerControl', {name, control: title})}
      onPress={() =>
        navigation.navigate(PICKER_ROUTE, {catalog, seat, returnRoute})
      }
      style={styles.profileButton}>
      <AppText
        variant="strong"
        tone={profile ? 'ink' : 'accentInk'}
        style={layout.fill}>
        {title}
      </AppText>
      <Icon name="chevron-right" />
    </PressArea>
  );
};

const PlayerRow = ({form, seat, isSeated, errors, onChange, onFocus}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const {catalog, minPlayers} = getMode(form.mode);
  const player = form.players[seat];
  const name = getFormPlayerName(t, form, seat);
  const nameError = findError(errors, seat, 'name');

  const setColor = color => {
    setIsPaletteOpen(false);
    onChange(editPlayer(form, seat, {color}));
  };

  return (
    <View>
      <View style={styles.playerRow}>
        <PressArea
          testID={`player-color-${seat}`}
          label={t('players.color', {name})}
          isExpanded={isPaletteOpen}
          onPress={() => setIsPaletteOpen(!isPaletteOpen)}
          style={styles.colorButton}>
          <ColorDot color={player.color} size={28} />
        </PressArea>
        <TextField
          testID={`player-name-${seat}`}
          label={t('players.name', {number: seat + 1})}
          placeholder={getPlayerName(t, {seat, name: null})}
          isPlain
          isInvalid={Boolean(nameError)}
          autoCapitalize="words"
          value={player.name}
          onChangeText={text => onChange(editPlayer(form, seat, {name: text}))}
          onFocus={onFocus}
          style={layout.fill}
        />
        {!isSeated && form.players.length > minPlayers && (
          <IconButton
            testID={`remove-player-${seat}`}
            icon="close"
            size={20}
            tone="mutedInk"
            label={t('players.remove', {name})}
            onPress={() => onChange(removePlayer(form, seat))}
          />
        )}
      </View>
      <FieldError error={nameError} />
      {isPaletteOpen && (
        <ColorPalette
          label={t('players.color', {name})}
          value={player.color}
          onChange={setColor}
        />
      )}
      {!isSeated && catalog && (
        <ProfileButton
          seat={seat}
          name={name}
          catalog={catalog}
          profile={player.profile}
        />
      )}
      <FieldError error={findError(errors, seat, 'profile')} />
      {!isSeated && (
        <PlayerOptions
          form={form}
          seat={seat}
          errors={errors}
          onChange={onChange}
        />
      )}
      <Divider />
    </View>
  );
};

export default PlayerRow;
