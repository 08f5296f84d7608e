import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

/** Keeps a form's main button and its `errorMessage` visible below the scrolling fields. */
export function FormFooter({ errorMessage, ...buttonProps }) {
  return (
    <View style={styles.footer}>
      {Boolean(errorMessage) && (
        <ScrollView alwaysBounceVertical={false}>
          <Notice message={errorMessage} />
        </ScrollView>
      )}
      <ActionButton {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { maxHeight: '50%', gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
});
