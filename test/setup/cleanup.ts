import { deleteTemporaryDirectories } from '../fakes/NodeFileStorage';
import { resetTimeZone } from '../support/timeZones';

afterEach(resetTimeZone);
afterEach(deleteTemporaryDirectories);
