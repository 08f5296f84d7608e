import { StyleSheet, View } from 'react-native';
import { InitialsAvatar } from '../../components/Avatars';
import { ListRow } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { SPACING } from '../../constants/theme';

/** One item of Needs review: the member above `children`, which are its reasons and actions. */
export function ReviewCard({ displayName, description, onPress, children }) {
  return (
    <SectionCard isFlush>
      <ListRow
        leading={<InitialsAvatar name={displayName} />}
        title={displayName}
        description={description}
        onPress={onPress}
      />
      <View style={styles.body}>{children}</View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
});
