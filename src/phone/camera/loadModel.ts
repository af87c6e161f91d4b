import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import modelAssetId from '../../../assets/model/vehicle-detector.tflite';
import type { ErrorLog } from '../ErrorLog';

export async function loadModel(errorLog: ErrorLog): Promise<TfliteModel> {
  // In an Android release the asset is a resource without a URL, which the library cannot open.
  const asset = await Asset.fromModule(modelAssetId).downloadAsync();
  const source = { url: asset.localUri ?? asset.uri };

  if (Platform.OS === 'ios') {
    try {
      return await loadTensorflowModel(source, ['core-ml']);
    } catch (error) {
      // The delegate needs a Neural Engine.
      errorLog.add('Core ML', error);
    }
  }
  // Android's GPU delegate works only on the thread that created it, which is not the frame thread.
  return loadTensorflowModel(source, []);
}
