import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import { THEMES } from '../../config/theme/themes';
import PreviewOption from '../common/PreviewOption';
import ColumnGrid from '../layout/ColumnGrid';
import ThemeMiniature from './ThemeMiniature';

/** The themes that each option's picture shows. */
const PREVIEWED_THEMES = {
  system: [THEMES.light, THEMES.dark],
  ...Object.fromEntries(
    Object.values(THEMES).map(theme => [theme.name, [theme]]),
  ),
};

export default function ThemePicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ColumnGrid minColumnWidth={68} gap={SPACING.xs} isBalanced>
      {Object.entries(PREVIEWED_THEMES).map(([name, themes]) => (
        <PreviewOption
          key={name}
          label={t(`appSettings.themes.${name}`)}
          isSelected={name === value}
          onPress={() => onChange(name)}
        >
          <View style={styles.miniatures}>
            {themes.map(theme => (
              <ThemeMiniature key={theme.name} theme={theme} />
            ))}
          </View>
        </PreviewOption>
      ))}
    </ColumnGrid>
  );
}

const styles = StyleSheet.create({ miniatures: { flexDirection: 'row' } });
