import { MAX_LENGTH } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../styles/theme/index.js';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';

/** A search box that continues the blue header. */
export function SearchField({ value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Field
        labelHidden
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_LENGTH.search}
        value={value}
        onChangeText={onChangeText}
        left={
          <View style={styles.icon}>
            <Icon name="search" />
          </View>
        }
        right={
          value !== '' && (
            <IconButton
              icon="close"
              color="textMuted"
              label={t('app.clear')}
              onPress={() => onChangeText('')}
            />
          )
        }
        {...props}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, backgroundColor: colors.header },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
}));
