import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionTitle } from '../../components/SectionTitle';

export function PhotosHeading({ photoCount, maxCount }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <SectionTitle>{t('photos.title')}</SectionTitle>
      {photoCount > 0 && <SecondaryText>{t('photos.countOfMax', { photoCount, maxCount })}</SecondaryText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
