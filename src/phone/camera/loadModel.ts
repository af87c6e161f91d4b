import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import modelAssetId from '../../../assets/model/vehicle-detector.tflite';

export async function loadModel(): Promise<TfliteModel> {
  // In an Android release the asset is a resource without a URL, which the library cannot open.
  const asset = await Asset.fromModule(modelAssetId).downloadAsync();
  // No delegate, so the CPU. Android's GPU delegate works only on the thread that created it, and fast-tflite
  // 3.0.1 gives Core ML uninitialised options, which can crash the process and the recording with it.
  return loadTensorflowModel({ url: asset.localUri ?? asset.uri }, []);
}
