import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';
import { IconAction } from '../../components/IconAction';
import { StackScreen } from '../../components/StackScreen';
import { DARK_THEME, SPACING } from '../../constants/theme';
import { PhotoImage } from './PhotoImage';
import { PinchZoomView } from './PinchZoomView';

/** Route parameters: `photos`, each for PhotoImage with an optional `caption`, and `initialIndex`. */
export function PhotoViewerScreen({ route }) {
  const { photos, initialIndex } = route.params;
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [index, setIndex] = useState(initialIndex);
  const listRef = useRef(null);
  const lastIndex = photos.length - 1;

  function handleScroll({ nativeEvent }) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    setIndex(Math.min(Math.max(nearestIndex, 0), lastIndex));
  }

  function renderPhoto({ item }) {
    return (
      <PinchZoomView width={width} height={height}>
        <PhotoImage photo={item} size="full" contentFit="contain" style={StyleSheet.absoluteFill} />
      </PinchZoomView>
    );
  }

  return (
    <ThemeProvider theme={DARK_THEME}>
      <StatusBar style="light" />
      <StackScreen title={t('photos.position', { position: index + 1, total: photos.length })}>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          data={photos}
          renderItem={renderPhoto}
          keyExtractor={(photo) => photo.fileName ?? photo.storageKey}
          getItemLayout={(_, itemIndex) => ({ index: itemIndex, length: width, offset: width * itemIndex })}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          onScroll={handleScroll}
          style={styles.list}
        />
        <View style={styles.footer}>
          {lastIndex > 0 && (
            <IconAction
              icon="chevron-left"
              label={t('photos.previous')}
              isDisabled={index === 0}
              onPress={() => listRef.current.scrollToIndex({ index: index - 1 })}
            />
          )}
          <Text variant="bodyMedium" style={styles.caption}>
            {photos[index].caption}
          </Text>
          {lastIndex > 0 && (
            <IconAction
              icon="chevron-right"
              label={t('photos.next')}
              isDisabled={index === lastIndex}
              onPress={() => listRef.current.scrollToIndex({ index: index + 1 })}
            />
          )}
        </View>
      </StackScreen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  caption: { flex: 1, textAlign: 'center' },
});
