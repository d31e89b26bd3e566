import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

/** Renaming the database would orphan every user's data. */
const DATABASE_NAME = 'perch';

export const androidStorage: KeyValueStorage =
  createAsyncStorage(DATABASE_NAME);
