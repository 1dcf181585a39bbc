import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { photoChanges } from '@proof/domain/schemas/photo';
import FormDialog from '../../../components/form/FormDialog';
import TextField from '../../../components/form/TextField';
import DarkButton from '../../../components/photos/DarkButton';
import { usePhotoChanges } from '../../../hooks/capture/usePhotoChanges';
import { useConfirm } from '../../../hooks/useConfirm';
import { useToast } from '../../../hooks/useToast';

const hidingSchema = photoChanges.shape({ reason: photoChanges.fields.reason.required() });

export default function PhotoActions({ visit, photo, working, onDiscarded }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const { caption, discard, setHidden, download } = usePhotoChanges({ visit, photo, working });
  const [dialog, setDialog] = useState(null);
  const closing = { onDismiss: () => setDialog(null), onSaved: () => setDialog(null) };
  const hiding = photo.hidden ? 'show' : 'hide';

  async function confirmDiscard() {
    const agreed = await confirm({
      title: t('photos.discard.title'),
      message: t('photos.discard.message'),
      confirmLabel: t('photos.discard.confirm'),
      danger: true,
    });
    if (agreed) discard().then(onDiscarded, showError);
  }

  return (
    <>
      {download && <DarkButton icon={faDownload} label={t('photos.viewer.download')} onPress={download} />}
      {caption && <DarkButton icon={faPen} label={t('photos.facts.caption')} onPress={() => setDialog('caption')} />}
      {discard && <DarkButton icon={faTrash} label={t('photos.discard.action')} onPress={confirmDiscard} />}
      {setHidden && (
        <DarkButton
          icon={photo.hidden ? faEye : faEyeSlash}
          label={t(`photos.${hiding}.action`)}
          onPress={() => setDialog('reason')}
        />
      )}

      {dialog === 'caption' && (
        <FormDialog
          {...closing}
          title={t('photos.viewer.captionTitle')}
          initialValues={{ caption: photo.caption ?? '' }}
          schema={photoChanges}
          submitLabel={t('common.save')}
          onSubmit={(body) => caption(body.caption)}
        >
          <TextField
            name="caption"
            label={t('photos.facts.caption')}
            hint={t('photos.viewer.captionHint')}
            multiline
            autoFocus
          />
        </FormDialog>
      )}
      {dialog === 'reason' && (
        <FormDialog
          {...closing}
          title={t(`photos.${hiding}.title`)}
          initialValues={{ reason: '' }}
          schema={hidingSchema}
          submitLabel={t(`photos.${hiding}.confirm`)}
          onSubmit={(body) => setHidden(!photo.hidden, body.reason)}
        >
          <TextField
            name="reason"
            label={t('photos.viewer.reason')}
            hint={t(`photos.${hiding}.hint`)}
            multiline
            autoFocus
          />
        </FormDialog>
      )}
    </>
  );
}
