import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import TextField from 'common/Field/TextField';
import Icon from 'common/Icon/Icon';
import Screen from 'common/Screen/Screen';
import Question from 'common/Sheet/Question';
import Sheet from 'common/Sheet/Sheet';
import {searchProfiles} from 'rules/catalogSearch';
import {deleteCustomProfile} from 'store/actions';
import CustomProfileForm from './components/CustomProfileForm';
import ProfileRow from './components/ProfileRow';
import useProfiles from './hooks/useProfiles';
import useStyles from './styles';

// In screens. Enough to mount a whole catalog, so that a screen reader can reach every row.
const LIST_WINDOW_SIZE = 51;

const Picker = ({navigation, route}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const {catalog, seat, returnRoute} = route.params;
  const [query, setQuery] = useState('');
  const [isDescribing, setIsDescribing] = useState(false);
  const [profileToDelete, setProfileToDelete] = useState(null);
  const matches = searchProfiles(useProfiles(catalog), query);

  const pickProfile = useCallback(
    profile => navigation.popTo(returnRoute, {pick: {seat, profile}}),
    [navigation, returnRoute, seat],
  );
  const confirmDeletion = () => {
    dispatch(deleteCustomProfile(profileToDelete.id));
    setProfileToDelete(null);
  };

  if (isDescribing) {
    return (
      <CustomProfileForm
        catalog={catalog}
        initialName={query}
        onSaved={pickProfile}
        onBack={() => setIsDescribing(false)}
      />
    );
  }
  return (
    <Screen
      title={t(`picker.${catalog}.title`)}
      onBack={navigation.goBack}
      footer={
        <Button
          testID="describe-profile"
          variant="secondary"
          icon="plus"
          title={t(`picker.${catalog}.describe`)}
          onPress={() => setIsDescribing(true)}
        />
      }>
      <View style={styles.search}>
        <TextField
          testID="picker-search"
          label={t('picker.search')}
          placeholder={t('picker.search')}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
          style={styles.searchField}
        />
        <Icon name="magnify" tone="mutedInk" style={styles.searchIcon} />
      </View>
      <FlatList
        data={matches}
        renderItem={({item}) => (
          <ProfileRow
            profile={item}
            catalog={catalog}
            onPick={pickProfile}
            onDelete={setProfileToDelete}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('picker.emptyTitle')}
            message={t('picker.emptyMessage')}
          />
        }
        windowSize={LIST_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <Sheet onClose={() => setProfileToDelete(null)}>
        {profileToDelete && (
          <Question
            title={t('picker.deleteTitle', {name: profileToDelete.name})}
            message={t('picker.deleteMessage')}
            confirmTitle={t('common.delete')}
            onConfirm={confirmDeletion}
          />
        )}
      </Sheet>
    </Screen>
  );
};

export default Picker;
