import { startMemoryServer } from '../memoryServer/startMemoryServer';
import { describeServerContract } from './serverContract';

describeServerContract(startMemoryServer);
