import { writeFunctionsLockfile } from './release/functionsLockfile';

writeFunctionsLockfile();
