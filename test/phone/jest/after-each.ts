import { disposePhones } from "..";

// A test's waits end by the phone's own clock. This limit only has to outlast a first build of a bundle.
jest.setTimeout(900_000);

afterEach(disposePhones);
