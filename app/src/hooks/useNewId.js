import { useState } from 'react';
import { newId } from '../services/device/ids';

/** The id of the record that a form will create. Saving again after a lost answer then makes no duplicate. */
export const useNewId = () => useState(newId)[0];
