import type { IconKey } from '@/domain/icons';

import bank from '../../assets/glyphs/bank.webp';
import call from '../../assets/glyphs/call.webp';
import clean from '../../assets/glyphs/clean.webp';
import doctor from '../../assets/glyphs/doctor.webp';
import drive from '../../assets/glyphs/drive.webp';
import email from '../../assets/glyphs/email.webp';
import exercise from '../../assets/glyphs/exercise.webp';
import family from '../../assets/glyphs/family.webp';
import gift from '../../assets/glyphs/gift.webp';
import groceries from '../../assets/glyphs/groceries.webp';
import laundry from '../../assets/glyphs/laundry.webp';
import meal from '../../assets/glyphs/meal.webp';
import medicine from '../../assets/glyphs/medicine.webp';
import meet from '../../assets/glyphs/meet.webp';
import message from '../../assets/glyphs/message.webp';
import other from '../../assets/glyphs/other.webp';
import papers from '../../assets/glyphs/papers.webp';
import parcel from '../../assets/glyphs/parcel.webp';
import plants from '../../assets/glyphs/plants.webp';
import bankSmall from '../../assets/glyphs/small/bank.webp';
import callSmall from '../../assets/glyphs/small/call.webp';
import cleanSmall from '../../assets/glyphs/small/clean.webp';
import doctorSmall from '../../assets/glyphs/small/doctor.webp';
import driveSmall from '../../assets/glyphs/small/drive.webp';
import emailSmall from '../../assets/glyphs/small/email.webp';
import exerciseSmall from '../../assets/glyphs/small/exercise.webp';
import familySmall from '../../assets/glyphs/small/family.webp';
import giftSmall from '../../assets/glyphs/small/gift.webp';
import groceriesSmall from '../../assets/glyphs/small/groceries.webp';
import laundrySmall from '../../assets/glyphs/small/laundry.webp';
import mealSmall from '../../assets/glyphs/small/meal.webp';
import medicineSmall from '../../assets/glyphs/small/medicine.webp';
import meetSmall from '../../assets/glyphs/small/meet.webp';
import messageSmall from '../../assets/glyphs/small/message.webp';
import otherSmall from '../../assets/glyphs/small/other.webp';
import papersSmall from '../../assets/glyphs/small/papers.webp';
import parcelSmall from '../../assets/glyphs/small/parcel.webp';
import plantsSmall from '../../assets/glyphs/small/plants.webp';
import trashSmall from '../../assets/glyphs/small/trash.webp';
import trash from '../../assets/glyphs/trash.webp';

interface GlyphSources {
  small: number;
  large: number;
}

/** The grid uses the small images, so start-up does not decode 20 large ones. */
export const GLYPH_SOURCES: Record<IconKey, GlyphSources> = {
  medicine: { small: medicineSmall, large: medicine },
  call: { small: callSmall, large: call },
  groceries: { small: groceriesSmall, large: groceries },
  drive: { small: driveSmall, large: drive },
  doctor: { small: doctorSmall, large: doctor },
  message: { small: messageSmall, large: message },
  email: { small: emailSmall, large: email },
  meet: { small: meetSmall, large: meet },
  meal: { small: mealSmall, large: meal },
  laundry: { small: laundrySmall, large: laundry },
  clean: { small: cleanSmall, large: clean },
  trash: { small: trashSmall, large: trash },
  bank: { small: bankSmall, large: bank },
  parcel: { small: parcelSmall, large: parcel },
  papers: { small: papersSmall, large: papers },
  gift: { small: giftSmall, large: gift },
  exercise: { small: exerciseSmall, large: exercise },
  plants: { small: plantsSmall, large: plants },
  family: { small: familySmall, large: family },
  other: { small: otherSmall, large: other },
};
