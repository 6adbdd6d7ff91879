import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../db/storage/stateRows';
import type { Role } from '../../utils/calculation/role';
import type { Language } from '../../utils/locale/language';
import type { Decimal } from '../../utils/numbers/decimal';
import { DEFAULT_VAT_RATE } from '../../utils/pricing/vat';

type Business = Pick<Settings, 'businessName' | 'businessPhone'>;

const initialState: Settings = {
  role: null,
  language: null,
  vatRate: DEFAULT_VAT_RATE,
  vatPicked: false,
  businessName: '',
  businessPhone: '',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    rolePicked(settings, { payload }: PayloadAction<Role>) {
      settings.role = payload;
    },
    languagePicked(settings, { payload }: PayloadAction<Language | null>) {
      settings.language = payload;
    },
    vatRatePicked(settings, { payload }: PayloadAction<Decimal>) {
      settings.vatRate = payload;
      settings.vatPicked = true;
    },
    businessEdited(settings, { payload }: PayloadAction<Partial<Business>>) {
      Object.assign(settings, payload);
    },
  },
});

export const { rolePicked, languagePicked, vatRatePicked, businessEdited } = settingsSlice.actions;
