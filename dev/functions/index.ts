import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { callInProject } from './callInProject';
import { createDevFunctions } from './devFunctions';

export = { ...createDevFunctions(getFirestore(initializeApp())), callInProject };
