import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import IconButton from './IconButton';
import InputBox from './InputBox';
import { colors, space } from '../styles/theme';

const SearchBox = ({ label, value, onChangeText, ...props }) => {
  const { t } = useTranslation();

  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      returnKeyType="search"
      start={
        <View style={styles.icon}>
          <Icon source="magnify" size={24} color={colors.mutedText} />
        </View>
      }
      end={
        value ? (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  icon: { paddingStart: space.m },
});

export default SearchBox;
