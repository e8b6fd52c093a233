import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import ActionButton from './ActionButton';
import IconBadge from './IconBadge';
import ThemedText from './ThemedText';

/** An empty or error state. `action` and `secondaryAction` are ActionButton props. */
export default function StateMessage({
  icon,
  isError = false,
  title,
  message,
  action,
  secondaryAction,
}) {
  return (
    <View style={styles.container}>
      <IconBadge name={icon} color={isError ? 'error' : 'primary'} size={80} />
      <ThemedText
        role="heading"
        variant="subtitle"
        style={[styles.text, styles.title]}
      >
        {title}
      </ThemedText>
      {message ? (
        <ThemedText color="onSurfaceVariant" style={styles.text}>
          {message}
        </ThemedText>
      ) : null}
      <View style={styles.actions}>
        {action && <ActionButton {...action} />}
        {secondaryAction && (
          <ActionButton variant="text" {...secondaryAction} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.md },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: {
    minWidth: 200,
    maxWidth: '100%',
    gap: SPACING.xs,
    marginTop: SPACING.md,
  },
});
