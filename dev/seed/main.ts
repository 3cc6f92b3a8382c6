import { runCommand } from '@/scripts/runCommand';

import { createEmulatorContext } from '../functions/emulatorContext';
import { seedEmulators } from './seedEmulators';

runCommand(() => seedEmulators(createEmulatorContext()));
