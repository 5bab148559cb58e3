import type { PickedImage } from "@/device/photo-picker";
import { createId } from "@/services/create-id";
import { createCustomer } from "@/services/customers/save-customer";
import { createJob } from "@/services/jobs/create-job";
import { saveJob } from "@/services/jobs/save-job";
import { addPhotos } from "@/services/photos/add-photos";
import { describePhotoFailures } from "@/services/photos/describe-failures";
import { setPhotoMarkup, setPhotoNote } from "@/services/photos/edit-photo";
import { pairPhotos } from "@/services/photos/pair-photos";
import type { ServiceContext } from "@/services/service-context";
import { saveCompany } from "@/services/settings/company";
import { prepareLogo } from "@/services/settings/company-images";
import type { JobDescription } from "./schema";

/** Turns a `path` of the description into what the photo picker would return. */
type PickImage = (path: string) => Promise<PickedImage>;

async function addCompany(
  context: ServiceContext,
  company: NonNullable<JobDescription["company"]>,
  pickImage: PickImage,
): Promise<void> {
  const logoImage = company.logoPath === null ? undefined : await pickImage(company.logoPath);
  await saveCompany(context, {
    fields: {
      name: company.name,
      address: company.addressLines.join("\n"),
      taxId: company.taxId ?? "",
      phone: company.phone ?? "",
      email: company.email ?? "",
      contractorName: company.contractorName ?? "",
    },
    logo: logoImage && (await prepareLogo(context.device, logoImage.uri)),
  });
}

/** Returns a function that gives the id of the photo at an index of `photos`. */
async function addDescribedPhotos(
  context: ServiceContext,
  jobId: string,
  photos: JobDescription["photos"],
  pickImage: PickImage,
): Promise<(index: number) => string> {
  const images: PickedImage[] = [];
  for (const photo of photos) {
    images.push(await pickImage(photo.path));
  }
  const { photoIds, failures } = await addPhotos(context, jobId, images);
  if (failures.length > 0) {
    throw new Error(describePhotoFailures(failures, "en"));
  }

  function getPhotoId(index: number): string {
    const photoId = photoIds[index];
    if (photoId === undefined) {
      throw new Error(`Photo index ${index} is out of range: the job has ${photoIds.length} photos`);
    }
    return photoId;
  }

  for (const [index, { note, markup }] of photos.entries()) {
    await setPhotoNote(context, getPhotoId(index), note ?? "");
    await setPhotoMarkup(context, getPhotoId(index), markup);
  }
  return getPhotoId;
}

/** Adds everything but the report, through the services that the screens use. Returns the id of the job. */
export async function addDescribedJob(
  context: ServiceContext,
  description: JobDescription,
  pickImage: PickImage,
): Promise<string> {
  if (description.company) {
    await addCompany(context, description.company, pickImage);
  }
  const customer = description.customer && (await createCustomer(context, description.customer));
  const job = await createJob(context, { ...description.job, customerId: customer?.id });

  const getPhotoId = await addDescribedPhotos(context, job.id, description.photos, pickImage);
  for (const { beforeIndex, afterIndex } of description.pairs) {
    await pairPhotos(context, { beforePhotoId: getPhotoId(beforeIndex), afterPhotoId: getPhotoId(afterIndex) });
  }

  const addId = <Item>(item: Item): Item & { id: string } => ({ ...item, id: createId(context.device) });
  await saveJob(context, job.id, {
    details: description.job,
    sections: {
      workItems: description.workItems.map(addId),
      checklistItems: description.checklistItems.map(addId),
      timeEntries: description.timeEntries.map(addId),
      materials: description.materials.map(addId),
      defects: description.defects.map(({ photoIndexes, ...defect }, index) =>
        addId({ ...defect, defectNumber: index + 1, photoIds: photoIndexes.map(getPhotoId) }),
      ),
    },
  });
  return job.id;
}
