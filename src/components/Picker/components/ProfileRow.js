import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import IconButton from 'common/Button/IconButton';
import ColorDot from 'common/ColorDot/ColorDot';
import layout from 'common/layout';
import Picture from 'common/Picture/Picture';
import PressArea from 'common/PressArea/PressArea';
import {joinDetails} from 'localization/formatting';
import {getLocalizedName} from 'localization/gameText';
import {useTheme} from 'theme/ThemeContext';
import useStyles from '../styles';

const formatCount = (text, count) => (count > 1 ? `${text} ×${count}` : text);

const describeDeck = (t, {startHealth, heroes, move, sidekicks, variants}) => {
  const formatHealth = health =>
    t('units.health', {count: health, value: health});
  const sidekickChoices =
    variants?.map(({overrides}) => overrides.sidekicks[0]) ??
    sidekicks.slice(0, 1);
  const sidekickNames = sidekickChoices
    .map(sidekick => getLocalizedName(t, sidekick))
    .join(' / ');
  const heroLine = joinDetails([
    formatCount(formatHealth(startHealth), heroes?.length),
    t('matchless.move', {move}),
  ]);
  return sidekicks.length === 0
    ? heroLine
    : `${heroLine}\n${joinDetails([formatCount(sidekickNames, sidekicks.length), formatHealth(sidekicks[0].health)])}`;
};

const DicePreview = ({faces}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      role="img"
      aria-label={faces.map(face => t(`symbols.${face}`)).join(', ')}
      style={layout.tightRow}>
      {faces.map((face, index) => (
        <Picture key={index} name={face} size={20} color={colors.ink} />
      ))}
    </View>
  );
};

const ProfileRow = ({profile, catalog, onPick, onDelete}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const isCustom = profile.set === '';
  const setName = isCustom
    ? t('picker.custom')
    : getLocalizedName(t, {name: profile.set, nameFr: profile.setFr});
  return (
    <View style={styles.card}>
      <PressArea
        testID="picker-item"
        onPress={() => onPick(profile)}
        style={styles.row}>
        {catalog === 'decks' && <ColorDot color={profile.color} size={28} />}
        <View style={styles.rowText}>
          <AppText variant="strong">{getLocalizedName(t, profile)}</AppText>
          {catalog === 'decks' && (
            <AppText variant="caption">{describeDeck(t, profile)}</AppText>
          )}
          <AppText variant="caption" tone="mutedInk">
            {profile.isBoss
              ? t('picker.boss', {health: profile.startHealth})
              : setName}
          </AppText>
        </View>
        {catalog === 'characters' && <DicePreview faces={profile.faces} />}
      </PressArea>
      {isCustom && (
        <IconButton
          testID="delete-profile"
          icon="trash-can-outline"
          size={20}
          tone="mutedInk"
          label={t('common.deleteNamed', {name: profile.name})}
          onPress={() => onDelete(profile)}
        />
      )}
    </View>
  );
};

export default memo(ProfileRow);
