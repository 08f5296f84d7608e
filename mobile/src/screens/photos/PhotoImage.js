import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { useCompanyQuery } from '../../hooks/useCompanyQuery';
import { useMember } from '../../hooks/useMember';
import { useRuntime } from '../../hooks/useRuntime';

function LocalPhoto({ fileName, ...imageProps }) {
  const { photoService } = useRuntime();
  return <Image source={photoService.getPhotoUri(fileName)} cachePolicy="none" {...imageProps} />;
}

/** Returns null during sign-out, when the tokens are deleted but the screen is still mounted. */
function findAuthHeaders(api) {
  try {
    return api.buildAuthHeaders();
  } catch {
    return null;
  }
}

/** Reads the access token once, so a token refresh does not reload photos that are already displayed. */
function AuthorizedImage({ path, ...imageProps }) {
  const { api, userId } = useMember();
  const { apiConfig } = useRuntime();
  const [source] = useState(() => ({
    uri: `${apiConfig.baseUrl}${path}`,
    headers: findAuthHeaders(api),
    // The default key is the URI, which would serve this user's photos to the next user of the phone.
    cacheKey: `${userId}${path}`,
  }));
  return <Image source={source} cachePolicy="memory-disk" {...imageProps} />;
}

/**
 * expo-image cannot renew an expired access token. A failed download therefore starts an API query, which
 * does, and each success of that query (also after a reconnection) permits one more download attempt.
 */
function ServerPhoto({ path, style, ...imageProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [failedAttemptId, setFailedAttemptId] = useState(null);
  const { dataUpdatedAt: attemptId } = useCompanyQuery(
    '/me',
    {},
    { enabled: failedAttemptId !== null, staleTime: 0 },
  );

  if (failedAttemptId === attemptId) {
    return (
      <View accessible role="img" aria-label={t('photos.loadFailed')} style={[style, styles.placeholder]}>
        <Icon source="image-off-outline" size={28} color={colors.onSurfaceVariant} />
      </View>
    );
  }
  return (
    <AuthorizedImage
      path={path}
      style={style}
      onError={() => setFailedAttemptId(attemptId)}
      {...imageProps}
    />
  );
}

/** `photo` has the `fileName` of a file on the phone or a `storageKey`. `size` is 'thumbnail' or 'full'. */
export function PhotoImage({ photo, size = 'thumbnail', ...imageProps }) {
  if (photo.fileName) {
    return <LocalPhoto fileName={photo.fileName} {...imageProps} />;
  }
  const path = `/photos/${photo.storageKey}?size=${size}`;
  return <ServerPhoto key={path} path={path} {...imageProps} />;
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
