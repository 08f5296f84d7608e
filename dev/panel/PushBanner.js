import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

const BANNER_DURATION_MS = 8000;

/** Shows each received push over the preview, as the phone's system banner would. */
export function PushBanner({ pushService }) {
  const [push, setPush] = useState(null);

  useEffect(() => pushService.onReceive(setPush), [pushService]);
  useEffect(() => {
    const timeout = setTimeout(() => setPush(null), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [push]);

  function openPush() {
    setPush(null);
    pushService.tapPush(push);
  }

  if (!push) {
    return null;
  }
  return (
    <Pressable testID="push-banner" role="button" onPress={openPush} style={styles.banner}>
      <Text style={[styles.text, styles.title]}>{push.title}</Text>
      <Text style={styles.text}>{push.body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 8,
    right: 8,
    left: 8,
    padding: 14,
    borderRadius: 20,
    backgroundColor: '#303134',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.4)',
  },
  text: { color: '#FFFFFF', fontSize: 14, lineHeight: 20 },
  title: { fontWeight: '600' },
});
