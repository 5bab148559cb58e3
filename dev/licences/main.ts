import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { collectLicences } from "./collect-licences";

writeFileSync(join(__dirname, "../../assets/licences.json"), `${JSON.stringify(collectLicences(), null, 2)}\n`);
