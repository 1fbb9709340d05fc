import { Problem } from '@dalguji/core/Problem.js';
import { formatRegNo } from '@dalguji/core/regNo.js';
import { businessFields } from '@dalguji/core/team/business.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/index.js';
import { useBusiness } from '../../hooks/useBusiness.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePerform } from '../../hooks/usePerform.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useZodForm } from '../../hooks/useZodForm.js';

export function useBusinessForm() {
  const { t } = useTranslation();
  const business = useBusiness();
  const perform = usePerform();
  const { location } = useDevice();
  const askForLocation = usePermission('location');
  const form = useZodForm(businessFields, {
    ...business,
    regNo: formatRegNo(business.regNo),
  });
  const [position, setPosition] = useState(null);
  const leave = useLeaveGuard(form.formState.isDirty || position);

  const hasMoved = form.watch('address') !== business.address;
  const isOnMap = business.lat !== null && !hasMoved;

  async function takePosition() {
    if (await askForLocation()) {
      const found = await location.current().catch(() => {
        throw new Problem('settings.noPosition');
      });
      setPosition(found);
    }
  }

  const save = form.handleSubmit(async fields => {
    await perform('saveBusiness', fields);
    if (position) {
      await perform('locateBusiness', { address: fields.address, ...position });
    }
    showToast(t('common.saved'));
    leave();
  });

  return { control: form.control, isOnMap, position, takePosition, save };
}
