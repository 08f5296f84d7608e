import { useNavigation } from '@react-navigation/native';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { IconAvatar } from '../../components/Avatars';
import { MAX_CELL_FONT_SCALE, MIN_TOUCH_SIZE, PRESSED_OPACITY, RADIUS, SPACING } from '../../constants/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { PhotoImage } from './PhotoImage';

/** Lays out tiles in three columns. */
export function PhotoGrid({ children }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => tile && <View style={styles.cell}>{tile}</View>)}
    </View>
  );
}

function TileBadge({ label, tone }) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <Text
      variant="labelMedium"
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={[styles.badge, { color: foreground, backgroundColor: background }]}
    >
      {label}
    </Text>
  );
}

/** Shows `photos[index]` and opens the viewer. An optional `badge` is `{ label, tone }`. */
export function PhotoTile({ photos, index = 0, size, aspectRatio = 1, badge, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View>
      <Pressable
        role="button"
        aria-label={t('photos.position', { position: index + 1, total: photos.length })}
        accessibilityHint={photos[index].caption}
        onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
        style={({ pressed }) => [
          styles.tile,
          { aspectRatio, backgroundColor: colors.surfaceVariant },
          pressed && styles.pressed,
        ]}
      >
        <PhotoImage photo={photos[index]} size={size} style={StyleSheet.absoluteFill} />
        {badge && <TileBadge {...badge} />}
      </Pressable>
      {onRemove && (
        <Pressable
          role="button"
          aria-label={t('photos.remove', { position: index + 1 })}
          onPress={() => onRemove()}
          style={({ pressed }) => [styles.removeButton, pressed && styles.pressed]}
        >
          <IconAvatar icon="close" size={28} />
        </Pressable>
      )}
    </View>
  );
}

export function AddPhotoTile({ isLoading, onPress }) {
  const { t } = useTranslation();
  const { foreground, background } = useTheme().tones.primary;
  return (
    <Pressable
      role="button"
      aria-label={t('photos.add')}
      disabled={isLoading}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        styles.addTile,
        { backgroundColor: background },
        pressed && styles.pressed,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={foreground} />
      ) : (
        <Icon source="camera-plus-outline" size={26} color={foreground} />
      )}
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={[styles.addLabel, { color: foreground }]}
      >
        {t('photos.add')}
      </Text>
    </Pressable>
  );
}

/** The photos of an unsent form. Removing one deletes its file. */
export function DraftPhotoGrid({ photos, onChange }) {
  const { photoService } = useRuntime();

  function removePhoto(removedPhoto) {
    onChange(photos.filter((photo) => photo !== removedPhoto));
    photoService.deletePhoto(removedPhoto.fileName);
  }

  if (photos.length === 0) {
    return null;
  }
  return (
    <PhotoGrid>
      {photos.map((photo, index) => (
        <PhotoTile key={photo.clientId} photos={photos} index={index} onRemove={() => removePhoto(photo)} />
      ))}
    </PhotoGrid>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  tile: { justifyContent: 'flex-end', borderRadius: RADIUS.md, overflow: 'hidden' },
  pressed: { opacity: PRESSED_OPACITY },
  badge: { padding: SPACING.xs, textAlign: 'center' },
  removeButton: {
    position: 'absolute',
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  addTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  addLabel: { textAlign: 'center' },
});
