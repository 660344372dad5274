import { Image } from 'expo-image';
import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PhotoProblem from './PhotoProblem';
import ActionButton from '../../../../components/ActionButton';
import Field from '../../../../components/form/Field';
import { useDevice } from '../../../../state/device';
import { pickDraftPhotoAtom } from '../../../../state/drafts/draftPhotos';
import { useDraft } from '../../../../state/drafts/drafts';
import common from '../../../../styles/common';
import { colors, radius } from '../../../../styles/theme';

const SOURCE_ICONS = { camera: 'camera-outline', gallery: 'image-outline' };

const PhotoField = ({ form, subscriptionId }) => {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const photo = useDraft(subscriptionId)?.photo ?? null;
  const pickPhoto = useSetAtom(pickDraftPhotoAtom);
  const [problem, setProblem] = useState(null);
  const { field, fieldState } = useController({ control: form.control, name: 'photo' });

  // The photo goes straight to the draft. The form follows, only to refuse a receipt without one.
  useEffect(() => {
    if (photo !== field.value) field.onChange(photo);
  }, [photo, field]);

  const pick = (source) => {
    setProblem(null);
    return pickPhoto(subscriptionId, source);
  };

  return (
    <Field
      field={field}
      label={t('rider.photo')}
      hint={t('rider.photoHint')}
      error={fieldState.error}>
      <View style={common.stack}>
        {photo && (
          <Image
            accessible
            accessibilityLabel={t('rider.photo')}
            source={photos.uriOf(photo)}
            contentFit="contain"
            cachePolicy="none"
            style={styles.photo}
          />
        )}
        <View style={common.wrap}>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <ActionButton
              key={source}
              kind="secondary"
              icon={icon}
              label={t(`rider.${source}`)}
              worksOffline
              disabled={form.formState.isSubmitting}
              onPress={() => pick(source)}
              onError={setProblem}
              style={styles.button}
            />
          ))}
        </View>
        {problem && <PhotoProblem problem={problem} />}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  photo: { height: 200, borderRadius: radius.field, backgroundColor: colors.paleGrey },
  button: { flexGrow: 1 },
});

export default PhotoField;
