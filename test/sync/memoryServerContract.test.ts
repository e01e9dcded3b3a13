import { startMemoryServer } from '../memoryServer/startMemoryServer';
import { describeServerContract } from './contract/serverContract';

describeServerContract(startMemoryServer);
