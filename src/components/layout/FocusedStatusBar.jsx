import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Sets the status bar's icon colour while its screen is visible. The hero is dark in every theme. */
export default function FocusedStatusBar({ isOverHero = false }) {
  const { dark } = useTheme();
  return (
    useIsFocused() && (
      <StatusBar
        barStyle={dark || isOverHero ? 'light-content' : 'dark-content'}
      />
    )
  );
}
