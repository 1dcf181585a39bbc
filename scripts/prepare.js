// npm runs this after an install, and before it packs an archive or a git dependency.
import { packLockfile } from './lib/packedLockfile.js';

packLockfile();
