import archive from "./archive.json";
import backup from "./backup.json";
import common from "./common.json";
import customers from "./customers.json";
import document from "./document.json";
import editor from "./editor.json";
import jobs from "./jobs.json";
import markup from "./markup.json";
import photos from "./photos.json";
import purchase from "./purchase.json";
import reports from "./reports.json";
import settings from "./settings.json";

export const hu = {
  archive,
  backup,
  common,
  customers,
  document,
  editor,
  jobs,
  markup,
  photos,
  purchase,
  reports,
  settings,
};
