import EditIqamaRulesScreen from '../../screens/mosqueTimes/EditIqamaRulesScreen.js';
import EditJumuahTimesScreen from '../../screens/mosqueTimes/EditJumuahTimesScreen.js';
import EditMosqueDayScreen from '../../screens/mosqueTimes/EditMosqueDayScreen.js';
import ImportTimetableScreen from '../../screens/mosqueTimes/ImportTimetableScreen.js';
import ManageMosqueTimesScreen from '../../screens/mosqueTimes/ManageMosqueTimesScreen.js';
import MosqueTimetableScreen from '../../screens/mosqueTimes/MosqueTimetableScreen.js';

export const MOSQUE_TIME_SCREENS = {
  ManageMosqueTimes: ManageMosqueTimesScreen,
  MosqueTimetable: MosqueTimetableScreen,
  EditMosqueDay: EditMosqueDayScreen,
  EditJumuahTimes: EditJumuahTimesScreen,
  EditIqamaRules: EditIqamaRulesScreen,
  ImportTimetable: ImportTimetableScreen,
};
