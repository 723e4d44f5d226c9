import { deleteTemporaryDirectories } from '../fakes/NodeFileStorage';
import { resetTimeZone } from '../timeZones';

afterEach(resetTimeZone);
afterEach(deleteTemporaryDirectories);
